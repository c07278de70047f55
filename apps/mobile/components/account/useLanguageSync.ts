import { useEffect } from 'react';
import { useCurrentUser, useIsOnline, useTranslation } from '../../hooks';
import { useUpdateProfileMutation } from '../../store/accountApi';

/** Keeps the account's language, in which the server writes mail, equal to the app's. */
export function useLanguageSync(): void {
  const { language } = useTranslation();
  const accountLanguage = useCurrentUser()?.language;
  const isOnline = useIsOnline();
  const [updateProfile] = useUpdateProfileMutation();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      void updateProfile({ language });
    }
  }, [accountLanguage, isOnline, language, updateProfile]);
}
