import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { usePlatform } from '../context/PlatformContext';
import { UserFacingError } from '../domain/errors';
import { showSuccessToast } from './toast.service';

export function useOpenSystemSettings() {
  const { system } = usePlatform();
  return useMutation({ mutationFn: () => system.openSettings() });
}

export function useOpenUrl() {
  const { system } = usePlatform();
  return useMutation({
    mutationFn: (url) =>
      system.openUrl(url).catch((cause) => {
        throw new UserFacingError(`No handler for url "${url}"`, {
          messageKey: 'common.errors.noUrlHandler',
          cause,
        });
      }),
  });
}

export const useCopyText = () =>
  useMutation({
    mutationFn: (text) => setStringAsync(text),
    onSuccess: () => showSuccessToast('common.copied'),
  });
