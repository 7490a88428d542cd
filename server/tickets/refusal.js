export const refusal = (statusCode, message) => Object.assign(new Error(message), { statusCode });
