import {array, object} from 'yup';

import {createTextSchema} from '../../../utils/forms';

export const MIN_INVITEE_COUNT = 2;
export const MAX_INVITEE_COUNT = 50;
export const MAX_GROUP_SIZE = MAX_INVITEE_COUNT + 1;

export const groupNameSchema = object({name: createTextSchema(100).required('Name the group.')});

export const newGroupSchema = groupNameSchema.shape({
  members: array().min(MIN_INVITEE_COUNT, `Choose at least ${MIN_INVITEE_COUNT} contacts.`),
});
