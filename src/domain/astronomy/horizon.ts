/** Geometric altitude in degrees of the sun's or moon's centre as its upper limb rises or sets. */
export const HORIZON_ALTITUDE = -0.833;

/** The constant refraction, in degrees, that suncalc adds to every altitude below the horizon. */
export const REFRACTION_BELOW_HORIZON = 0.48396;
