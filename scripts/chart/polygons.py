"""Operations on NumPy arrays of Shapely polygons. Coordinates and distances are in degrees."""

from collections.abc import Iterator

import numpy as np
import shapely
from numpy.typing import ArrayLike

KM_PER_DEGREE = 111.2
CELL_SIZE = 2
CELL_MARGIN = 0.08

Bounds = tuple[float, float, float, float]


def extract_polygons(geometries: ArrayLike) -> np.ndarray:
    """Flatten collections and multipolygons, and drop points, lines and empty parts."""
    parts = shapely.get_parts(shapely.get_parts(geometries))
    return parts[shapely.area(parts) > 0]


def get_areas_km2(polygons: np.ndarray) -> np.ndarray:
    _, south, _, north = shapely.bounds(polygons).T
    return shapely.area(polygons) * KM_PER_DEGREE**2 * np.cos(np.radians((south + north) / 2))


def drop_small(polygons: np.ndarray, min_area_km2: float) -> np.ndarray:
    return polygons[get_areas_km2(polygons) > min_area_km2]


def buffer_and_merge(geometries: ArrayLike, distance: float) -> shapely.Geometry:
    return shapely.union_all(shapely.buffer(geometries, distance, quad_segs=2))


def clip_polygons(polygons: np.ndarray, window: shapely.Polygon) -> np.ndarray:
    nearby = polygons[shapely.STRtree(polygons).query(window)]
    return extract_polygons(shapely.intersection(nearby, window))


def iterate_cells(bounds: Bounds, *layers: np.ndarray) -> Iterator[tuple[shapely.Geometry, ...]]:
    """Yield each grid cell with each layer clipped to it. A continent is too slow to buffer."""
    west, south, east, north = bounds
    for left in np.arange(west, east, CELL_SIZE):
        column = shapely.box(left, south, left + CELL_SIZE, north).buffer(CELL_MARGIN).envelope
        column_layers = [clip_polygons(layer, column) for layer in layers]
        for bottom in np.arange(south, north, CELL_SIZE):
            cell = shapely.box(left, bottom, left + CELL_SIZE, bottom + CELL_SIZE)
            window = cell.buffer(CELL_MARGIN).envelope
            yield cell, *(
                shapely.union_all(clip_polygons(layer, window)) for layer in column_layers
            )


def find_inland_water(
    water: shapely.Geometry, land: shapely.Geometry, shore_distance: float, min_area_km2: float
) -> shapely.Geometry:
    """Return the water that `land` covers, except where two sources only offset the same shore."""
    overlap = shapely.union_all(extract_polygons(water.intersection(land)))
    if overlap.is_empty:
        return overlap
    interior = land.simplify(shore_distance / 12).buffer(-shore_distance, quad_segs=2)
    inland_parts = drop_small(extract_polygons(overlap.intersection(interior)), min_area_km2)
    # A buffer wider than `shore_distance` reconnects each part to the shore.
    return overlap.intersection(buffer_and_merge(inland_parts, shore_distance * 5 / 3))
