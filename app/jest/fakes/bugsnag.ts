export const crashReports = { reset() {} };
export default {};
