/** Replaces the browser's notifications, which Playwright cannot see or tap. */
function installNotificationRecorder(permission) {
  window.Notification = class {
    static permission = permission;
    static shown = [];

    static async requestPermission() {
      return permission;
    }

    constructor(title, { body }) {
      Notification.shown.push(Object.assign(this, { title, body }));
    }

    close() {
      Notification.shown = Notification.shown.filter(notification => notification !== this);
    }
  };
}

/** Returns `openPhone` options that record the notifications of that phone. */
export function recordNotifications(permission = 'granted') {
  return {
    prepare: page => page.addInitScript(installNotificationRecorder, permission),
  };
}

export function listNotificationBodies({ page }) {
  return page.evaluate(() => Notification.shown.map(notification => notification.body));
}

export function tapNotification({ page }) {
  return page.evaluate(() => Notification.shown.at(-1).onclick());
}

export async function openNotificationSettings(phone) {
  await phone.openTab('Settings');
  await phone.getButton(/^Notifications/).click();
}
