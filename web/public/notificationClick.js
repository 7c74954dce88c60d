/* global self */
// Imported by the service worker, which receives the clicks on reminders in place of the page.

async function openReminderTarget(target) {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (client) {
    client.postMessage({ type: 'reminderTap', target });
    await client.focus();
    return;
  }
  const collection = target.groupId ? 'groups' : 'parameters';
  const id = encodeURIComponent(target.groupId ?? target.parameterId);
  await self.clients.openWindow(`/${collection}/${id}/entry`);
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openReminderTarget(event.notification.data));
});
