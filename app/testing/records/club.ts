export const clubInfo = (fields = {}) => ({
  mobilePayment: true,
  webMapsKey: null,
  demo: false,
  ...fields,
});
