export interface PhotoSize {
  width: number;
  height: number;
}

/** The square of a photo that is kept, in the photo's own pixels. */
export interface CropWindow {
  left: number;
  top: number;
  side: number;
}

const MAX_ZOOM = 5;

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

export function widestWindow({ width, height }: PhotoSize): CropWindow {
  const side = Math.min(width, height);
  return { left: (width - side) / 2, top: (height - side) / 2, side };
}

export interface CropMove {
  /** How far the photo is dragged, as a share of the window's side. */
  right?: number;
  down?: number;
  /** Above 1 enlarges the photo, around the middle of the window. */
  zoom?: number;
}

/** The window never leaves the photo. */
export function moveWindow(window: CropWindow, photo: PhotoSize, move: CropMove): CropWindow {
  const { right = 0, down = 0, zoom = 1 } = move;
  const widest = widestWindow(photo).side;
  const side = clamp(window.side / zoom, Math.ceil(widest / MAX_ZOOM), widest);
  const inset = (window.side - side) / 2;
  return {
    side,
    left: clamp(window.left + inset - right * side, 0, photo.width - side),
    top: clamp(window.top + inset - down * side, 0, photo.height - side),
  };
}
