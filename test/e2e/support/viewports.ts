export const VIEWPORTS = {
  smallPhone: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
};
