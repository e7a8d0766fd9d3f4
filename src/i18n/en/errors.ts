import type { ErrorCode } from '../../../domain/errors';
import type { FailureCode } from '../../services/failure';

export const errors: Record<ErrorCode | FailureCode, string> = {
  invalid_input: 'Some of this is not valid. Check it and try again.',
  invalid_cursor: 'The server lost track of this device. Sync again.',
  wrong_credentials: 'The organisation, login or password is wrong.',
  unauthenticated: 'Sign in again to continue.',
  forbidden: 'Your role may not do this.',
  not_found:
    'Something that this needs no longer exists, or is no longer yours.',
  operation_id_reused:
    'The server already holds another version of this change.',
  id_taken: 'This has already been saved.',
  server_restored:
    'The server was restored from a backup. Your recent work is being sent again.',
  campaign_not_draft: 'Only a draft campaign can be deleted.',
  campaign_closed: 'This campaign is closed and takes no new tasks.',
  address_in_use: 'This address has tasks, so it cannot be deleted.',
  customer_in_use:
    'This customer has tasks or visits, so they cannot be deleted.',
  customer_fixed: 'The customer cannot change once a visit is submitted.',
  do_not_contact: 'This address must not be contacted.',
  undo_expired: 'Only a planner can lift “Do not contact” now.',
  task_fixed: 'A saved task keeps its campaign and address.',
  task_ended: 'This task is already accepted or cancelled.',
  review_first: 'Review the submitted visit before you reassign the task.',
  visit_reviewed: 'Someone has already reviewed this visit.',
  visit_late: 'A late visit can only be accepted or dismissed.',
  visit_not_late: 'Only a late visit can be dismissed.',
  too_large: 'This is too large to send. Shorten its longest texts.',
  file_too_large: 'This file is larger than 15 MB.',
  file_type: 'Only PDF files and images can be attached.',
  file_mismatch: 'The file arrived damaged.',
  record_incomplete: 'This record was deleted, or lacks a required field.',
  customer_elsewhere: 'This customer belongs to another address.',
  assignee_unavailable: 'Tasks can go only to active agents.',
  visit_incomplete: 'The visit is missing something that its form requires.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  internal: 'Something went wrong. Try again.',
  unreachable: 'The server cannot be reached. Check your connection.',
  insecure_server: 'The server address must start with https://',
  disk_full:
    'This device is out of storage, so that was not saved. Free some space and try again.',
  newer_database:
    'A newer version of Lintel saved the data on this device. Update the app to open it.',
  file_missing: 'This file is no longer on the device.',
  file_unreadable: 'This file could not be read.',
  not_an_image: 'This question takes only images.',
  draft_exists: 'This task already has a draft. Submit or delete it first.',
  no_viewer:
    'No app on this phone can open this file. Install a PDF viewer and try again.',
  too_many_files: 'A visit holds at most 20 photos and files.',
  wrong_code: 'This code is wrong, used or expired. Ask for a new one.',
  wrong_password: 'The current password is wrong.',
  device_lost: 'This device was reported lost. Sign in again to use it.',
  login_taken: 'Someone in your organisation already has this login.',
  last_planner: 'The last active planner cannot be deactivated.',
  erased: 'This person’s data has been erased.',
};
