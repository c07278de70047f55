import { useAppDispatch, useServices, useTranslation } from '../../hooks';
import { deferLock } from '../../store/appLockThunks';
import { useLazyGetAuthOptionsQuery } from '../../store/authApi';
import { showToast } from '../ui';

/** Returns a function that opens one of the links that the operator configured on the server. */
export function useOpenLegalPage(): (link: 'dataPolicyUrl' | 'termsUrl') => Promise<void> {
  const { translateError } = useTranslation();
  const { browser } = useServices();
  const dispatch = useAppDispatch();
  const [getAuthOptions] = useLazyGetAuthOptionsQuery();

  return async (link) => {
    try {
      const options = await getAuthOptions().unwrap();
      dispatch(deferLock());
      await browser.openPage(options[link]);
    } catch (error) {
      showToast('error', translateError(error));
    }
  };
}
