self.addEventListener('notificationclick', (event) => {
  const openClass = event.notification.tag;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([client]) => {
      if (!client) return self.clients.openWindow(`/classes/${openClass}`);
      client.postMessage({ openClass });
      return client.focus();
    }),
  );
});
