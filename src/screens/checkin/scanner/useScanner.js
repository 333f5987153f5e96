import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';

import {undoScan} from '../../../services/checkin/scanning';
import {getErrorMessage} from '../../../utils/errors';
import {describeOutcome} from '../scanText';
import {useCheckIn} from '../useCheckIn';

/**
 * @typedef {object} ScanNotice
 * @property {'neutral' | 'success' | 'warning' | 'danger'} tone
 * @property {string} title
 * @property {string} [message]
 * @property {{label: string, onPress: () => void}} [action]
 * @property {boolean} [isBusy]
 */

const BUSY_NOTICE = {tone: 'neutral', title: 'Checking the ticket…', isBusy: true};

/** Returns the ScanNotice for the latest scan, and the functions that change it. */
export function useScanner(eventId, timeZone) {
  const dispatch = useDispatch();
  const checkInCode = useCheckIn(eventId);
  const [notice, setNotice] = useState(null);

  function showNotice(newNotice) {
    setNotice(newNotice);
    AccessibilityInfo.announceForAccessibility(`${newNotice.title}. ${newNotice.message}`);
  }

  function undoAdmission({scan, ticket}) {
    dispatch(undoScan(eventId, scan));
    showNotice({tone: 'neutral', title: 'Check-in undone', message: ticket.holderName});
  }

  async function submitCode(text) {
    setNotice(BUSY_NOTICE);
    try {
      const outcome = await checkInCode(text);
      const undoAction = {label: 'Undo', onPress: () => undoAdmission(outcome)};
      const action = outcome.result === 'checked_in' ? undoAction : null;
      showNotice({...describeOutcome(outcome, timeZone), action});
    } catch (error) {
      showNotice({
        tone: 'neutral',
        title: 'This ticket wasn’t checked',
        message: getErrorMessage(error),
        action: {label: 'Try again', onPress: () => submitCode(text)},
      });
    }
  }

  return {notice, submitCode, clearNotice: () => setNotice(null)};
}
