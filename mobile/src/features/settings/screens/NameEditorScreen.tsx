import { profileSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';
import { DisplayNameField } from '../../auth/components/DisplayNameField';

const formSchema = profileSchema.pick({ displayName: true });

export function NameEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user.displayName },
  });
  const saveWrite = useQueuedSave(form.formState.isDirty);

  return (
    <EditorScreen
      title={t('settings.profile')}
      form={form}
      onSave={(fields) =>
        saveWrite({ type: 'updateUser', recordId: user.id, fields: getChangedFields(fields, user) })
      }
    >
      <Card>
        <DisplayNameField control={form.control} name="displayName" autoFocus />
      </Card>
    </EditorScreen>
  );
}
