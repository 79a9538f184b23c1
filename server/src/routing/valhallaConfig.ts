const MAX_SNAP_DISTANCE_METERS = 20_000;

/** Per worker thread. The national highway tiles fit whole; street-level tiles are evicted. */
const TILE_CACHE_BYTES = 128 * 1024 * 1024;

/** Valhalla refuses to start without limits for these services, although none is called. */
const UNUSED_SERVICE_LIMITS = {
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance: 1,
    max_locations: 1,
    max_distance_contour: 1,
  },
  trace: {
    max_distance: 1,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  skadi: { max_shape: 1, min_resample: 1 },
  status: { allow_verbose: false },
  pedestrian: {
    max_distance: 1,
    max_locations: 1,
    max_matrix_distance: 1,
    max_matrix_location_pairs: 1,
    min_multimodal_walking_distance: 1,
    max_multimodal_walking_distance: 1,
  },
};

/** The map-matching section is mandatory too; these are Valhalla's defaults. */
const MAP_MATCHING_CONFIG = {
  mode: 'auto',
  customizable: [],
  default: {
    sigma_z: 4.07,
    gps_accuracy: 5,
    beta: 3,
    max_route_distance_factor: 5,
    max_route_time_factor: 5,
    max_search_radius: 100,
    breakage_distance: 2000,
    interpolation_distance: 10,
    search_radius: 50,
    turn_penalty_factor: 0,
  },
  grid: { size: 500, cache_size: 100_240 },
};

export function createValhallaConfig(tileDirectory: string) {
  return {
    logging: { type: '' },
    mjolnir: { tile_dir: tileDirectory, max_cache_size: TILE_CACHE_BYTES },
    loki: {
      actions: ['route'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        // Valhalla's default of 50 would skip the few roads of an island and snap across the water.
        minimum_reachability: 0,
        search_cutoff: MAX_SNAP_DISTANCE_METERS,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal' },
    meili: MAP_MATCHING_CONFIG,
    service_limits: {
      ...UNUSED_SERVICE_LIMITS,
      truck: {
        // The sum of the straight lines between points: 14 legs, each across the country.
        max_distance: 70_000_000,
        max_locations: 20,
        max_matrix_distance: 1,
        max_matrix_location_pairs: 1,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 0,
      allow_hard_exclusions: false,
    },
  };
}
