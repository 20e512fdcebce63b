import { useMemo } from 'react';
import { useStore } from '../context/StoreContext';
import { getToday } from '../domain/dates';
import { countOverdue, listDueStatuses } from '../domain/reminders/dueStatus';
import { listMatchingReminders } from '../domain/reminders/listMatchingReminders';
import { applyReminderValues, NEW_REMINDER } from '../domain/reminders/reminderForm';
import { completeReminder, reopenReminder } from '../storage/reminderCompletion';
import { useToday } from './clock.service';
import { useRequestNotificationPermission } from './notifications.service';
import { createId, useBikeRecords, useRecord, useRecords, useTransaction } from './records.service';
import { showUndoToast } from './toast.service';

export const useReminder = (reminderId) => useRecord('reminders', reminderId);

export const useBikeReminders = (bikeId) => useBikeRecords('reminders', bikeId);

/** The due statuses of all bikes' active reminders, most urgent first. */
export function useDueStatuses() {
  const reminders = useRecords('reminders');
  const bikes = useRecords('bikes');
  const today = useToday();
  return useMemo(
    () => reminders && bikes && listDueStatuses(reminders, bikes, today),
    [reminders, bikes, today],
  );
}

export function useBikeDueStatuses(bike) {
  const reminders = useBikeReminders(bike.id);
  const today = useToday();
  return useMemo(
    () => reminders && listDueStatuses(reminders, [bike], today),
    [reminders, bike, today],
  );
}

export const useOverdueCount = () => countOverdue(useDueStatuses() ?? []);

/** Returns a function that resolves to the open reminders that a service entry may complete. */
export function useFindMatchingReminders() {
  const store = useStore();
  return async (service) =>
    listMatchingReminders(await store.getAll('reminders'), service, getToday());
}

async function saveReminder(transaction, { reminderId, values }) {
  const reminder = reminderId
    ? await transaction.get('reminders', reminderId)
    : { ...NEW_REMINDER, id: createId() };
  return transaction.put('reminders', applyReminderValues(reminder, values));
}

export function useSaveReminder() {
  const requestPermission = useRequestNotificationPermission();
  return useTransaction(saveReminder, {
    onSuccess({ notify, dueDate }) {
      if (notify && dueDate) requestPermission.mutate();
    },
  });
}

export const useDeleteReminder = () =>
  useTransaction((transaction, reminderId) => transaction.remove('reminders', reminderId));

async function reopenReminders(transaction, completions) {
  for (const completion of completions) await reopenReminder(transaction, completion);
}

/** Takes a list of `{ reminderId, nextReminderId? }`. */
export const useReopenReminders = () => useTransaction(reopenReminders);

async function completeReminders(transaction, { reminderIds, service }) {
  const completions = [];
  for (const reminderId of reminderIds) {
    const completion = await completeReminder(transaction, { reminderId, service });
    if (completion) completions.push(completion);
  }
  return completions;
}

async function completeEditedReminder(transaction, { reminderId, values }) {
  await saveReminder(transaction, { reminderId, values });
  return completeReminders(transaction, { reminderIds: [reminderId] });
}

function useUndoableCompletion(applyCompletion) {
  const reopen = useReopenReminders();
  return useTransaction(applyCompletion, {
    onSuccess(completions) {
      if (completions.length === 0) return;
      showUndoToast('reminders.markedDone', () => reopen.mutate(completions), {
        count: completions.length,
      });
    },
  });
}

/** Takes `{ reminderIds, service? }`. */
export const useCompleteReminders = () => useUndoableCompletion(completeReminders);

/** Takes `{ reminderId, values }`, and saves the form values first. */
export const useCompleteEditedReminder = () => useUndoableCompletion(completeEditedReminder);
