import type { Tone } from '../theme/palette';

interface WidgetEvent {
  text: string;
  day: string;
  tone: Tone;
}

/**
 * Everything that the widget shows, already translated and formatted. An absent text is empty and
 * never null, because iOS stores the snapshot as a property list.
 */
export interface WidgetSnapshot {
  heading: string;
  total: string;
  updateTime: string;
  events: WidgetEvent[];
  /** Shown when there are no events. */
  message: string;
}

export interface HomeWidget {
  showSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
