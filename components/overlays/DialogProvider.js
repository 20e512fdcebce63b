import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { OverlayHost } from './Overlay';

const DialogContext = createContext(null);

function createDialogApi(setRequest) {
  /** Resolves to the `value` of the chosen `{ value, ...buttonProps }`, or to null on cancel. */
  const requestChoice = (options) => new Promise((resolve) => setRequest({ ...options, resolve }));

  /** Resolves to true if the user confirms. */
  async function requestConfirmation({ confirmLabel, isDestructive = false, ...options }) {
    const choice = await requestChoice({
      ...options,
      tone: isDestructive ? 'danger' : 'accent',
      choices: [
        { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
      ],
    });
    return choice === true;
  }

  return { requestChoice, requestConfirmation };
}

function RequestDialog({ request, onClose }) {
  const { t } = useTranslation();
  const { choices, cancelLabel = t('common.cancel'), resolve, ...dialogProps } = request;

  function settleRequest(value) {
    onClose();
    resolve(value);
  }

  const actions = [
    ...choices.map(({ value, ...button }) => ({ ...button, onPress: () => settleRequest(value) })),
    { label: cancelLabel, variant: 'text', onPress: () => settleRequest(null) },
  ];
  return <Dialog {...dialogProps} actions={actions} onDismiss={() => settleRequest(null)} />;
}

/** Hosts all overlays, and shows the dialogs of useDialog, which outlive the screen that asked. */
export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const dialogApi = useMemo(() => createDialogApi(setRequest), []);
  return (
    <DialogContext value={dialogApi}>
      <OverlayHost>
        {children}
        {request && <RequestDialog request={request} onClose={() => setRequest(null)} />}
      </OverlayHost>
    </DialogContext>
  );
}

/** Returns `{ requestChoice, requestConfirmation }`. Both take `icon`, `title`, `message`, `cancelLabel`. */
export const useDialog = () => useContext(DialogContext);
