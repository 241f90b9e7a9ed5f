export interface NotificationContent {
  title: string;
  body: string;
}

/** Takes no entry, so user text cannot reach a notification. */
export function getNotificationContent(
  isDiscreet: boolean,
): NotificationContent {
  return isDiscreet
    ? { title: 'Reminder', body: 'You have a note to revisit.' }
    : { title: 'Follow-up', body: 'How did your spell manifest?' };
}
