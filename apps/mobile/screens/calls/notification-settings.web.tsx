// A browser rings in its open tab and shows no notifications, so it has nothing to ask for.
export const NotificationsOffer = () => null;
export const NotificationsRow = () => null;
