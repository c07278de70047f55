import type { GuestTicket } from '@cocuyo/core';
import { useState } from 'react';
import { useAppDispatch, useIdempotentMutation, useServices, useTranslation } from '../../hooks';
import { useAdmitManuallyMutation, useReverseAdmissionMutation } from '../../store/doorApi';
import { runDoorOperation } from '../../store/doorSlice';
import { translateRejection } from './translateRejection';
import { RESULT_HAPTICS } from './useDoorScanner';

interface ActionResult {
  tone: 'success' | 'error';
  message: string;
}

interface GuestTicketActions {
  ticket: GuestTicket;
  admitGuest: () => Promise<void>;
  reverseAdmission: () => Promise<void>;
  isSubmitting: boolean;
  lastResult: ActionResult | undefined;
}

/** Admits or reverses a ticket that a lookup found, and applies the change to the manifest. */
export function useGuestTicket(initialTicket: GuestTicket): GuestTicketActions {
  const { t, translateError } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [ticket, setTicket] = useState(initialTicket);
  const [result, setResult] = useState<ActionResult>();
  const ticketId = ticket.id;

  const [triggerAdmission] = useAdmitManuallyMutation();
  const [triggerReversal] = useReverseAdmissionMutation();
  const admission = useIdempotentMutation(`manualAdmission.${ticketId}`, triggerAdmission);
  const reversal = useIdempotentMutation(`admissionReversal.${ticketId}`, triggerReversal);

  async function admitGuest(): Promise<void> {
    reversal.resetState();
    setResult(undefined);
    const response = await admission.submitRequest({ ticketId });
    if (!response?.ticket) return;

    const { usedAt } = response.ticket;
    setTicket({ ...response.ticket, rejectionCode: response.code ?? 'already_used' });
    setResult(
      response.code
        ? { tone: 'error', message: translateRejection(t, response.code, usedAt) }
        : { tone: 'success', message: t('door.lookup.admitted') },
    );
    haptics.playResult(RESULT_HAPTICS[response.result]);
    if (usedAt) {
      await dispatch(runDoorOperation(({ door }) => door.manifest.markUsed(ticketId, usedAt)));
    }
  }

  async function reverseAdmission(): Promise<void> {
    admission.resetState();
    setResult(undefined);
    const restoredTicket = await reversal.submitRequest({ ticketId });
    if (!restoredTicket) return;

    setTicket(restoredTicket);
    setResult({ tone: 'success', message: t('door.lookup.reversed') });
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
    lastResult: error ? { tone: 'error', message: translateError(error) } : result,
  };
}
