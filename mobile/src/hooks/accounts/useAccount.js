import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/accounts';
import { acceptUserFrom } from '../../services/session';
import { keepSendingSignOuts } from '../../services/session/signOuts';
import { selectUser } from '../../store/session';
import { settingsChanged } from '../../store/settings';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';

// A studio's screens render once more, without a user, during a sign-out.
const NOBODY = { notifications: {} };

export const useMe = () => useSelector(selectUser) ?? NOBODY;

/** Follows changes made elsewhere, such as on another device or by the owner. */
export function useAccountRefresh() {
  const userId = useMe().id;
  useQuery({
    queryKey: [SUBJECTS.studio, { userId }],
    queryFn: () => acceptUserFrom(api.getMe),
    enabled: Boolean(userId),
  });
}

export const useUpdateMe = () => useAction(changes => acceptUserFrom(() => api.updateMe(changes)));

export const useSignOutOthers = () => useAction(api.signOutOthers);

export const useSignOutDelivery = () => useEffect(keepSendingSignOuts, []);

export function useLanguage() {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const setLanguage = language => {
    dispatch(settingsChanged({ language }));
    i18n.changeLanguage(language);
  };
  return [i18n.language, setLanguage];
}
