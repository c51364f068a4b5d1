import type { ShotSize } from "@/lib/api/types";

/** A rounded rectangle in fractions of the frame height. `centerX` is 0 at the frame's center. */
export interface Shape {
  centerX: number;
  top: number;
  width: number;
  height: number;
  radius: number;
}

export interface FramingShapes {
  subject: Shape[];
  /** Drawn over `subject` in the background color; a cutout inside another one is a hole. */
  cutouts: Shape[];
  rotationDeg: number;
}

const HEADS = {
  CU: { height: 0.64, top: 0.1 },
  MCU: { height: 0.42, top: 0.12 },
  MS: { height: 0.27, top: 0.12 },
  MLS: { height: 0.175, top: 0.09 },
  LS: { height: 0.115, top: 0.1 },
  ELS: { height: 0.055, top: 0.42 },
} as const;

// In head heights, measured from the top of the head.
const PERSON_HEIGHT = 7.2;
const PERSON: FramingShapes = {
  subject: [
    { centerX: 0, top: 0, width: 0.88, height: 1, radius: 0.44 },
    { centerX: 0, top: 1.1, width: 2.15, height: 3, radius: 0.5 },
    { centerX: 0, top: 3, width: 1.34, height: PERSON_HEIGHT - 3, radius: 0.2 },
  ],
  cutouts: [
    { centerX: -0.7, top: 2.25, width: 0.07, height: 1.9, radius: 0 },
    { centerX: 0.7, top: 2.25, width: 0.07, height: 1.9, radius: 0 },
    { centerX: 0, top: 4.3, width: 0.09, height: PERSON_HEIGHT - 4.3, radius: 0 },
  ],
  rotationDeg: 0,
};

// In object widths, measured from the frame's center.
const EYE: FramingShapes = {
  subject: [{ centerX: 0, top: -0.25, width: 1, height: 0.5, radius: 0.25 }],
  cutouts: [
    { centerX: 0, top: -0.2, width: 0.4, height: 0.4, radius: 0.2 },
    { centerX: 0.07, top: -0.12, width: 0.1, height: 0.1, radius: 0.05 },
  ],
  rotationDeg: 0,
};
const TICKET: FramingShapes = {
  subject: [{ centerX: 0, top: -0.31, width: 1, height: 0.62, radius: 0.09 }],
  cutouts: [{ centerX: 0.2, top: -0.32, width: 0.06, height: 0.64, radius: 0 }],
  rotationDeg: -10,
};

function transformShapes(shapes: FramingShapes, scale: number, offsetY: number): FramingShapes {
  const transformShape = (shape: Shape): Shape => ({
    centerX: shape.centerX * scale,
    top: shape.top * scale + offsetY,
    width: shape.width * scale,
    height: shape.height * scale,
    radius: shape.radius * scale,
  });
  return {
    subject: shapes.subject.map(transformShape),
    cutouts: shapes.cutouts.map(transformShape),
    rotationDeg: shapes.rotationDeg,
  };
}

/** `frameWidth` is in frame heights. It limits the subject's size in portrait frames. */
export function getFramingShapes(shotSize: ShotSize, frameWidth: number): FramingShapes {
  if (shotSize === "ECU") return transformShapes(EYE, Math.min(1.2, frameWidth * 0.82), 0.5);
  if (shotSize === "INSERT") return transformShapes(TICKET, Math.min(0.8, frameWidth * 0.66), 0.5);

  const head = HEADS[shotSize];
  const person = transformShapes(PERSON, Math.min(head.height, frameWidth * 0.9), head.top);
  if (shotSize !== "ELS") return person;

  const horizonTop = head.top + head.height * PERSON_HEIGHT;
  const horizon = { centerX: 0, top: horizonTop, width: frameWidth, height: 0.025, radius: 0 };
  return { ...person, subject: [...person.subject, horizon] };
}
