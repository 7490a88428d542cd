/** What a car's watchers are sent. */
export const carTopic = (carId) => `car:${carId}`;

/** News for whichever connection streams this user's car. */
export const driverTopic = (userId) => `driver:${userId}`;
