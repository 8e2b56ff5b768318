/** Canvas sizes in dp, by device class. */
export const VIEWPORTS = {
  smallPhone: { width: 324, height: 260 },
  phone: { width: 356, height: 410 },
  tablet: { width: 700, height: 560 },
};
