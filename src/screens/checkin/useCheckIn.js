import {nanoid} from '@reduxjs/toolkit';
import {useRef} from 'react';
import {useDispatch} from 'react-redux';

import {submitScan} from '../../services/checkin/scanning';
import {useServices} from '../../services/ServicesContext';
import {normalizeTicketCode} from '../../utils/ticketCodes';

const VIBRATION_PATTERNS = {checked_in: 'success', already_checked_in: 'warning', invalid: 'error'};

/** Returns an async function that submits a scanned or typed code and vibrates for its result. */
export function useCheckIn(eventId) {
  const dispatch = useDispatch();
  const {vibration} = useServices();
  // A scan that got no answer may have reached the server, so its retry keeps the id.
  const unansweredScanIds = useRef(new Map());

  return async function checkInCode(text) {
    const ticketCode = normalizeTicketCode(text);
    const scanId = unansweredScanIds.current.get(ticketCode) ?? nanoid();
    unansweredScanIds.current.set(ticketCode, scanId);
    const outcome = await dispatch(submitScan(eventId, ticketCode, scanId));
    unansweredScanIds.current.delete(ticketCode);
    vibration.vibrate(VIBRATION_PATTERNS[outcome.result]);
    return outcome;
  };
}
