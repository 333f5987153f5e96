import {boolean, object, string} from 'yup';

import {getDayKey} from '../../../utils/dates';
import {createTextSchema} from '../../../utils/forms';
import {isLifetime} from '../../../utils/membership';

export const membershipSchema = object({
  tierId: string().required('Choose a tier.'),
  isLifetime: boolean(),
  expiryDate: string().required('Choose the expiry date.'),
  memberNumber: createTextSchema(40),
});

function getDateInOneYear() {
  const date = new Date();
  date.setFullYear(date.getFullYear() + 1);
  return getDayKey(date);
}

/** `membership` is null for a new one. */
export function createMembershipValues(membership, tiers) {
  return {
    tierId: membership?.tierId ?? tiers[0].id,
    isLifetime: membership ? isLifetime(membership) : false,
    expiryDate: membership?.expiryDate ?? getDateInOneYear(),
    memberNumber: membership?.memberNumber ?? '',
  };
}

export function buildMembershipInput(values) {
  return {
    tierId: values.tierId,
    expiryDate: values.isLifetime ? null : values.expiryDate,
    memberNumber: values.memberNumber,
  };
}
