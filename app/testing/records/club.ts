export const clubInfo = (fields = {}) => ({
  mobilePayment: true,
  webMapsKey: null,
  privacyUrl: null,
  demo: false,
  ...fields,
});
