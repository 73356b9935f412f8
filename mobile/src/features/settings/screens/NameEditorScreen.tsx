import { profileSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { getChangedFields, getPreviousValues } from '../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { getWrittenValues } from '../../../shared/offline/writeTypes/fieldValues';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';
import { DisplayNameField } from '../../auth/components/DisplayNameField';

const formSchema = profileSchema.pick({ displayName: true });

export function NameEditorScreen({ route }: ScreenProps<'NameEditor'>): ReactNode {
  const { t } = useTranslation();
  const refusedKey = route.params?.refusedKey;
  const refusedWrite = useRefusedWrite(refusedKey);
  const refusedName = refusedWrite && getWrittenValues(refusedWrite).displayName;
  // Fixed at mount, so that `expected` holds the name that the form showed.
  const [user] = useState(useAppSelector(selectUser));

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: refusedName ?? user.displayName },
  });
  const saveWrite = useQueuedSave(form.formState.isDirty, refusedKey);

  function saveName(values: { displayName: string }): void {
    const fields = getChangedFields(values, user);
    saveWrite({
      type: 'updateUser',
      recordId: user.id,
      fields,
      expected: getPreviousValues(fields, user),
    });
  }

  return (
    <EditorScreen
      title={t('settings.profile')}
      form={form}
      refusedWrite={refusedWrite}
      onSave={saveName}
    >
      <Card>
        <DisplayNameField control={form.control} name="displayName" autoFocus />
      </Card>
    </EditorScreen>
  );
}
