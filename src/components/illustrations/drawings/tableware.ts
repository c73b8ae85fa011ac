/** The brand's bowl on DISH_CANVAS, filled with the tint. */
export const PUREE_BOWL = `
  <ellipse cy="31" rx="42" ry="7" fill="glow(#7A553C)" opacity=".55"/>
  <path d="M-17 24h34v5c0 6-34 6-34 0z" fill="cylinder(#EDE2D6)"/>
  <path d="M-46-17C-46 12-26 29 0 29S46 12 46-17z" fill="shade(#FCF8F2)"/>
  <path d="M-43.6-1C-26 15 26 15 43.6-1L42 3.5C24 19.5-24 19.5-42 3.5z" fill="cylinder(#FF8A65)"/>
  <ellipse cy="-17" rx="46" ry="18.5" fill="#FFFFFF" stroke="#EFE7DA" stroke-width=".6"/>
  <ellipse cy="-17" rx="42" ry="15.6" fill="#E9DFD2"/>
  <ellipse cy="-15" rx="39.6" ry="13.6" fill="shade(tint)"/>
  <path d="M-24-13c-3-11 44-13 46-2 1 9-31 10-32 2 0-4 13-5 17-2" stroke="dark(tint)" stroke-width="3.4" opacity=".5"/>
  <path d="M-24-14.5c-3-11 44-13 46-2 1 9-31 10-32 2 0-4 13-5 17-2" stroke="light(tint)" stroke-width="3"/>
  <path d="M-6-24.2c8-1 17 0 22 2M-3-18q4-.7 8 .3" stroke="#FFFFFF" stroke-width="1.1" opacity=".6"/>`;
