// A page cannot ask for the device's owner, nor hide what it has stored.
export const canLockApp = false;

export const checkDeviceOwner = async () => 'unavailable';
