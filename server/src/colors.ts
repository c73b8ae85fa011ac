/** The app's color tokens that mails and public pages use. */
export const lightColors = {
  background: '#FFFBE6',
  surface: '#FFFFFF',
  border: '#EFE7D6',
  text: '#263238',
  heading: '#455A64',
  muted: '#566972',
  link: '#C2410C',
  tint: '#FFE6DC',
  tintText: '#A8350F',
};

export const darkColors: typeof lightColors = {
  background: '#171C1F',
  surface: '#232B2F',
  border: '#333D42',
  text: '#F5F1E8',
  heading: '#F5F1E8',
  muted: '#A9B6BC',
  link: '#FF9E7F',
  tint: '#45291F',
  tintText: '#FFB59C',
};
