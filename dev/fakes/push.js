import { createEmitter } from "./emitter";

const MAX_REMINDER_COUNT = 64;

/** Fake of services/push.js. Initially the permission is "undetermined" and a request grants it. */
export const createFakePush = () => {
    const receiveEmitter = createEmitter();
    const openEmitter = createEmitter();
    let permission = "undetermined";
    let requestResult = "granted";
    let token = "fake-push-token";
    let launchNotification = null;

    const push = {
        getPermission: async () => permission,
        register: async () => {
            if (permission === "undetermined") {
                push.permissionRequestCount += 1;
                permission = requestResult;
            }
            push.isRegistered = permission === "granted";
            return push.isRegistered ? token : null;
        },
        unregister: async () => {
            push.isRegistered = false;
        },
        onReceive: receiveEmitter.subscribe,
        onOpen: (handler) => {
            const unsubscribe = openEmitter.subscribe(handler);
            const notification = launchNotification;
            launchNotification = null;
            if (notification) {
                handler(notification);
            }
            return unsubscribe;
        },
        presentNotification: async (notification) => {
            if (permission === "granted") {
                push.presentedNotifications.push(notification);
            }
        },
        replaceReminders: async (reminders) => {
            push.reminders = (permission === "granted" ? reminders : [])
                .filter(({ triggerAt }) => triggerAt.getTime() > Date.now())
                .sort((first, second) => first.triggerAt - second.triggerAt)
                .slice(0, MAX_REMINDER_COUNT);
        },
        clearNotifications: async () => {
            push.presentedNotifications = [];
            push.reminders = [];
        },

        presentedNotifications: [],
        reminders: [],
        isRegistered: false,
        permissionRequestCount: 0,
        /** Delivers `{ id, title, body, data }` to the `onReceive` handlers. */
        emitNotification: receiveEmitter.emit,
        /** Delivers `{ id, title, body, data }` to the `onOpen` handlers, as a tap does. */
        openNotification: openEmitter.emit,
        /** Sets the notification whose tap launched the app. */
        setLaunchNotification: (notification) => {
            launchNotification = notification;
        },
        setPermission: (value) => {
            permission = value;
        },
        setRequestResult: (value) => {
            requestResult = value;
        },
        /** null simulates a device that grants the permission and has no token. */
        setToken: (value) => {
            token = value;
        },
    };
    return push;
};
