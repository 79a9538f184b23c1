/** The sections that a client may see, so both documents use them. */
import type { TFunction } from 'i18next';
import { type CalculationSummary, getRoute } from '../domain/calculation';
import { toPositiveDecimal } from '../domain/decimal';
import { formatDistance, formatQuantity, NUMBER_RULES } from '../domain/numberRules';
import type { RoutePoint } from '../domain/route';
import { formatDuration } from '../i18n/formatDuration';
import { getPinLabels } from '../services/map/pins';
import { WAYPOINT_COLORS } from '../theme/colors';
import { html } from './html';
import { type Fact, renderFacts, renderSection } from './parts';

export function getTollsLabel(calculation: CalculationSummary, t: TFunction): string {
  const isEstimate = calculation.kind === 'full' && calculation.isTollEstimated;
  return t(isEstimate ? 'documents.estimatedTolls' : 'costs.tolls');
}

function describeDistance({ distanceKm }: CalculationSummary, t: TFunction): Fact {
  return { label: t('documents.totalDistance'), value: formatDistance(distanceKm) };
}

function renderPoints(points: RoutePoint[], t: TFunction) {
  const pinLabels = getPinLabels(points);
  return points.map(
    ({ kind, label }, index) => html`
      <li>
        <b class="pin ${kind}" style="background: ${WAYPOINT_COLORS[kind]}">${pinLabels[index]}</b>
        <p>${label} <small>${t(`documents.pointKinds.${kind}`)}</small></p>
      </li>
    `,
  );
}

/** Returns null without a route. `mapImage` is a data URI. */
export function renderRouteSection(
  calculation: CalculationSummary,
  mapImage: string | null,
  t: TFunction,
) {
  const route = getRoute(calculation);
  if (!route) {
    return null;
  }
  const duration = { label: t('documents.duration'), value: formatDuration(route.durationMin) };
  return renderSection(
    t('documents.route'),
    html`
      <div class="columns route">
        <div>
          <ol class="points">
            ${renderPoints(route.points, t)}
          </ol>
          ${renderFacts([describeDistance(calculation, t), duration])}
        </div>
        ${mapImage && html`<img class="map" src="${mapImage}" alt="${t('documents.map')}" />`}
      </div>
    `,
  );
}

function describeMeasure(
  calculation: CalculationSummary,
  field: 'weightT' | 'volumeM3',
  t: TFunction,
): Fact | null {
  const amount = calculation.kind === 'full' ? toPositiveDecimal(calculation[field]) : null;
  return (
    amount && { label: t(`fields.${field}`), value: formatQuantity(amount, NUMBER_RULES[field]) }
  );
}

/** `vehicleDetails` follow the axle count. Without a route, the distance is printed here. */
export function renderCargoSection(
  calculation: CalculationSummary,
  vehicleDetails: string[],
  t: TFunction,
) {
  const { axles, cargoType, modality, emptyReturn } = calculation;
  const vehicleAxles = (calculation.kind === 'full' && calculation.vehicle?.axles) || axles;
  const vehicle = [t('axles.count', { axles: vehicleAxles }), ...vehicleDetails].join(' · ');
  return renderSection(
    t('documents.vehicleAndCargo'),
    renderFacts([
      { label: t('full.vehicle'), value: vehicle },
      vehicleAxles !== axles && {
        label: t('documents.floorAxles'),
        value: t('axles.count', { axles }),
      },
      { label: t('trip.cargoType'), value: t(`cargoTypes.${cargoType}.name`) },
      describeMeasure(calculation, 'weightT', t),
      describeMeasure(calculation, 'volumeM3', t),
      { label: t('trip.modality'), value: t(`modalities.${modality}.name`) },
      emptyReturn && { label: t('floor.returnLeg'), value: t('documents.included') },
      !getRoute(calculation) && describeDistance(calculation, t),
    ]),
  );
}
