export const notifications = { reset() {} };
export default {};
