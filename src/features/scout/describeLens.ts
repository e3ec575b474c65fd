import type { Lens } from '../../services/camera';

/** "iPhone 15 Pro · 2× · 48 mm", without the parts that `lens` leaves out. */
export function describeLens({
  phoneModel,
  magnification,
  focalLength,
}: Pick<Lens, 'focalLength'> & Partial<Lens>): string {
  return [phoneModel, magnification && `${magnification}×`, `${Math.round(focalLength)} mm`]
    .filter(Boolean)
    .join(' · ');
}
