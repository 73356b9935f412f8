import { createFieldError } from '@dueleaf/domain';

import { isTimeZone } from '../../time/timeZones';

export function validateTimeZone(timeZone: string): void {
  if (!isTimeZone(timeZone)) {
    const message = `timeZone ${timeZone} is not an IANA time zone name, such as Europe/Berlin`;
    throw createFieldError('invalid_input', 'timeZone', message);
  }
}
