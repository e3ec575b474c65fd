/** The colours offered for categories. They are stored on the server, so all themes share them. */
export const CATEGORY_COLORS = [
  { name: 'Rose', value: '#E0558A' },
  { name: 'Blue', value: '#3D63F5' },
  { name: 'Teal', value: '#12968A' },
  { name: 'Violet', value: '#8458E0' },
  { name: 'Amber', value: '#C98400' },
  { name: 'Red', value: '#DE4545' },
  { name: 'Green', value: '#3F9A3C' },
  { name: 'Sky', value: '#1E93D1' },
  { name: 'Orange', value: '#E2671F' },
  { name: 'Slate', value: '#6F7B93' },
] as const;
