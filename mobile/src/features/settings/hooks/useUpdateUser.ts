import type { UserFields } from '@dueleaf/domain';

import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';

export function useUpdateUser(): (fields: UserFields) => void {
  const recordId = useAppSelector((state) => selectUser(state).id);
  const submitWrite = useSubmitWrite();

  return (fields) => submitWrite({ type: 'updateUser', recordId, fields });
}
