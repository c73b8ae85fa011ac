export const TABLE_SHADOW = '<ellipse cy="31" rx="42" ry="7" fill="glow(#7A553C)" opacity=".55"/>';

/** A plate in perspective, on DISH_CANVAS. */
export const SIDE_VIEW_PLATE = `
  ${TABLE_SHADOW}
  <ellipse cy="11" rx="48" ry="22" fill="#E2D6C8"/>
  <ellipse cy="8" rx="49" ry="22" fill="#FFFFFF" stroke="#EFE7DA" stroke-width=".6"/>
  <ellipse cy="8" rx="45" ry="19.4" stroke="#FF8A65" stroke-width="1.4"/>
  <ellipse cy="8.5" rx="38" ry="15.5" fill="#F3EDE4"/>
  <ellipse cy="12" rx="39" ry="14" fill="glow(#B8987C)"/>`;

/** The brand's bowl on DISH_CANVAS, filled with the tint. The food's surface is centered at y = -15. */
export const FILLED_BOWL = `
  ${TABLE_SHADOW}
  <path d="M-17 24h34v5c0 6-34 6-34 0z" fill="cylinder(#EDE2D6)"/>
  <path d="M-46-17C-46 12-26 29 0 29S46 12 46-17z" fill="shade(#FCF8F2)"/>
  <path d="M-43.6-1C-26 15 26 15 43.6-1L42 3.5C24 19.5-24 19.5-42 3.5z" fill="cylinder(#FF8A65)"/>
  <ellipse cy="-17" rx="46" ry="18.5" fill="#FFFFFF" stroke="#EFE7DA" stroke-width=".6"/>
  <ellipse cy="-17" rx="42" ry="15.6" fill="#E9DFD2"/>
  <ellipse cy="-15" rx="39.6" ry="13.6" fill="shade(tint)"/>`;

export const PUREE_BOWL = `
  ${FILLED_BOWL}
  <path d="M-24-13c-3-11 44-13 46-2 1 9-31 10-32 2 0-4 13-5 17-2" stroke="dark(tint)" stroke-width="3.4" opacity=".5"/>
  <path d="M-24-14.5c-3-11 44-13 46-2 1 9-31 10-32 2 0-4 13-5 17-2" stroke="light(tint)" stroke-width="3"/>
  <path d="M-6-24.2c8-1 17 0 22 2M-3-18q4-.7 8 .3" stroke="#FFFFFF" stroke-width="1.1" opacity=".6"/>`;
