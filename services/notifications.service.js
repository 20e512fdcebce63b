import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { useFormatters } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { UserFacingError } from '../domain/errors';
import { subscribeToClock } from './clock.service';
import { reconcileNotifications } from './reconcileNotifications';
import { useRecords } from './records.service';
import { useIsStartupComplete } from './startup.service';

const PERMISSION_KEY = ['notificationPermission'];

/** 'granted', 'denied' or 'undetermined'. Undefined while it loads or the system prompt shows. */
export function useNotificationPermission() {
  const { notifier } = usePlatform();
  const isRequesting = useIsMutating({ mutationKey: PERMISSION_KEY }) > 0;
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.permissionStatus(),
  });
  return isRequesting ? undefined : data;
}

/** Shows the system prompt, unless the user has answered it before. */
export function useRequestNotificationPermission() {
  const { notifier } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PERMISSION_KEY,
    async mutationFn() {
      if ((await notifier.permissionStatus()) === 'undetermined') {
        await notifier.requestPermission();
      }
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}

// The user may have changed the permission in the system settings.
function usePermissionRefresh() {
  const queryClient = useQueryClient();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
    });
    return () => subscription.remove();
  }, [queryClient]);
}

const getLocalHourAndOffset = () => dayjs().format('YYYY-MM-DD HH Z');

/** Reconciles after mounting, and after each change of records, language, permission or time zone. */
export function useNotificationReconciliation() {
  const store = useStore();
  const { notifier } = usePlatform();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const reminders = useRecords('reminders');
  const bikes = useRecords('bikes');
  const permission = useNotificationPermission();
  const localHourAndOffset = useSyncExternalStore(subscribeToClock, getLocalHourAndOffset);
  const isStartupComplete = useIsStartupComplete();
  usePermissionRefresh();

  const { mutate: reconcile } = useMutation({
    scope: { id: 'notifications' },
    mutationFn: (localization) =>
      reconcileNotifications({ store, notifier }, localization).catch((cause) => {
        throw new UserFacingError('Reconciling the notification queue failed', {
          messageKey: 'reminders.errors.schedulingFailed',
          cause,
        });
      }),
  });

  useEffect(() => {
    if (isStartupComplete && reminders && permission) reconcile({ t, formatters });
  }, [
    reconcile,
    isStartupComplete,
    reminders,
    bikes,
    permission,
    localHourAndOffset,
    t,
    formatters,
  ]);
}
