import type { GuestTicket } from '@cocuyo/core';
import { useState } from 'react';
import { useAppDispatch, useIdempotentMutation, useServices, useTranslation } from '../../hooks';
import { useAdmitManuallyMutation, useReverseAdmissionMutation } from '../../store/doorApi';
import { runDoorOperation } from '../../store/doorSlice';
import { showToast } from '../ui';
import { translateRejection } from './translateRejection';
import { RESULT_HAPTICS } from './useDoorScanner';

interface GuestTicketActions {
  ticket: GuestTicket;
  admitGuest: () => Promise<void>;
  reverseAdmission: () => Promise<void>;
  isSubmitting: boolean;
  /** Why the last action failed or was rejected. */
  errorMessage: string | undefined;
}

/** Admits or reverses a ticket that a lookup found, and applies the change to the manifest. */
export function useGuestTicket(initialTicket: GuestTicket): GuestTicketActions {
  const { t, translateError } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [ticket, setTicket] = useState(initialTicket);
  const [rejectionMessage, setRejectionMessage] = useState<string>();
  const ticketId = ticket.id;

  const [triggerAdmission] = useAdmitManuallyMutation();
  const [triggerReversal] = useReverseAdmissionMutation();
  const admission = useIdempotentMutation(`manualAdmission.${ticketId}`, triggerAdmission);
  const reversal = useIdempotentMutation(`admissionReversal.${ticketId}`, triggerReversal);

  async function admitGuest(): Promise<void> {
    reversal.reset();
    const response = await admission.submit({ ticketId });
    if (!response?.ticket) return;

    const { usedAt } = response.ticket;
    setTicket({ ...response.ticket, rejectionCode: response.code ?? 'already_used' });
    setRejectionMessage(response.code && translateRejection(t, response.code, usedAt));
    haptics.playResult(RESULT_HAPTICS[response.result]);
    if (usedAt) {
      await dispatch(runDoorOperation(({ door }) => door.manifest.markUsed(ticketId, usedAt)));
    }
  }

  async function reverseAdmission(): Promise<void> {
    admission.reset();
    setRejectionMessage(undefined);
    const restoredTicket = await reversal.submit({ ticketId });
    if (!restoredTicket) return;

    setTicket(restoredTicket);
    showToast('success', t('door.lookup.reversed'));
    if (!restoredTicket.usedAt) {
      await dispatch(runDoorOperation(({ door }) => door.manifest.markUnused(ticketId)));
    }
  }

  const error = admission.error ?? reversal.error;
  return {
    ticket,
    admitGuest,
    reverseAdmission,
    isSubmitting: admission.isSubmitting || reversal.isSubmitting,
    errorMessage: error ? translateError(error) : rejectionMessage,
  };
}
