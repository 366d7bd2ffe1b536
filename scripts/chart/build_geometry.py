"""Writes the land and water layers to dist/layers as GeoJSON."""

import json
from collections.abc import Iterable, Iterator
from pathlib import Path

import numpy as np
import shapely

from polygons import (
    buffer_and_merge,
    drop_small,
    extract_polygons,
    find_inland_water,
    get_areas_km2,
    iterate_cells,
)
from sources import read_detail_region, read_geo_maps, read_gshhg, read_natural_earth, read_osm_land

LAYER_DIRECTORY = Path("dist/layers")
DETAIL_REGION = read_detail_region()
ESTUARY_BOUNDS = (-128, 22, -64, 50)
APPROXIMATE_WATER_BOUNDS = (-180, 16, -52, 72)
COARSE_TOLERANCE = 0.01
MIN_MAINLAND_AREA_KM2 = 1000
MAX_MOUTH_SHARE = 0.2

Feature = tuple[shapely.Geometry, dict]


def select_detailed(polygons: np.ndarray) -> np.ndarray:
    return polygons[shapely.intersects(DETAIL_REGION, polygons)]


def select_coarse(polygons: np.ndarray, min_area_km2: float) -> np.ndarray:
    outside = polygons[shapely.disjoint(DETAIL_REGION, polygons)]
    return shapely.simplify(drop_small(outside, min_area_km2), COARSE_TOLERANCE)


def select_mainland(land: np.ndarray) -> np.ndarray:
    return select_detailed(drop_small(land, MIN_MAINLAND_AREA_KM2))


def subtract_polygons(polygons: np.ndarray, holes: np.ndarray) -> np.ndarray:
    index = shapely.STRtree(holes)
    return extract_polygons(
        [polygon.difference(shapely.union_all(holes[index.query(polygon)])) for polygon in polygons]
    )


def find_estuaries(mainland: np.ndarray) -> np.ndarray:
    """Return the tidal rivers that GSHHG has and that the OpenStreetMap coastline cuts off."""
    parts, coastlines = [], []
    gshhg_land = select_detailed(read_gshhg("land"))
    for cell, land, reference_land in iterate_cells(ESTUARY_BOUNDS, mainland, gshhg_land):
        water = land.difference(reference_land)
        inland_water = find_inland_water(water, land, shore_distance=0.003, min_area_km2=0.05)
        parts.append(inland_water.intersection(cell))
        coastlines.extend(shapely.intersection(shapely.boundary(extract_polygons(land)), cell))

    # The buffer makes a patch overlap the coastline that it touches.
    patches = shapely.buffer(extract_polygons(shapely.union_all(parts)), 1e-6, join_style="mitre")
    index = shapely.STRtree(coastlines)
    mouth_lengths = np.array(
        [
            shapely.length(patch.intersection(index.geometries[index.query(patch)])).sum()
            for patch in patches
        ]
    )
    # A patch with a wide mouth is reclaimed land or a shifted beach, and not a river.
    return patches[mouth_lengths < MAX_MOUTH_SHARE * shapely.length(patches)]


def build_land() -> np.ndarray:
    world = read_osm_land()
    detailed = select_detailed(world)
    for index in np.flatnonzero(~shapely.contains(DETAIL_REGION, detailed)):
        outside = detailed[index].simplify(COARSE_TOLERANCE).difference(DETAIL_REGION)
        detailed[index] = outside.union(detailed[index].intersection(DETAIL_REGION))
    detailed = subtract_polygons(detailed, find_estuaries(select_mainland(world)))
    return np.concatenate([detailed, select_coarse(world, min_area_km2=2)])


def build_lakes() -> np.ndarray:
    world = subtract_polygons(read_gshhg("lakes"), read_gshhg("lake_islands"))
    return np.concatenate([select_detailed(world), select_coarse(world, min_area_km2=500)])


def build_approximate_water(land: np.ndarray, lakes: np.ndarray) -> np.ndarray:
    """Return the rivers and reservoirs that only geo-maps has, at its resolution of about 1 km."""
    fragments = np.concatenate([read_geo_maps("earth-lakes-1m"), read_geo_maps("earth-rivers-1m")])
    fragments = extract_polygons(shapely.make_valid(select_detailed(drop_small(fragments, 0.3))))
    # Dilation followed by erosion joins the fragments of one river.
    dilated = drop_small(extract_polygons(buffer_and_merge(fragments, 0.006)), min_area_km2=25)
    waters = extract_polygons(buffer_and_merge(dilated, -0.0058))

    parts = []
    cells = iterate_cells(APPROXIMATE_WATER_BOUNDS, waters, select_mainland(land), lakes)
    for cell, water, mainland, lake in cells:
        dry_land = mainland.difference(lake)
        inland_water = find_inland_water(water, dry_land, shore_distance=0.012, min_area_km2=6)
        parts.append(inland_water.intersection(cell))
    return shapely.simplify(extract_polygons(shapely.union_all(parts)), 0.0005)


def assign_min_zooms(polygons: np.ndarray, zoom_of_1_km2: float) -> Iterator[Feature]:
    """A polygon with four times the area appears one zoom level earlier."""
    min_zooms = np.ceil(zoom_of_1_km2 - np.log2(get_areas_km2(polygons)) / 2)
    for polygon, min_zoom in zip(polygons, min_zooms):
        yield polygon, {"minZoom": int(min_zoom)}


def build_rivers() -> Iterator[Feature]:
    for line, _ in read_natural_earth("rivers_lake_centerlines"):
        if DETAIL_REGION.intersects(line):
            yield line, {"minZoom": 5}


def build_water_names() -> Iterator[Feature]:
    for area, record in [
        *read_natural_earth("geography_marine_polys"),
        *read_natural_earth("lakes"),
    ]:
        if record["name"]:
            polygon = shapely.union_all(extract_polygons(shapely.make_valid(area)))
            centre = shapely.Point(shapely.maximum_inscribed_circle(polygon).coords[0])
            yield centre, {"name": record["name"], "minZoom": min(8, int(record["min_label"]) - 1)}


def write_layer(name: str, features: Iterable[Feature]) -> None:
    items = [
        {"type": "Feature", "geometry": geometry.__geo_interface__, "properties": properties}
        for geometry, properties in features
    ]
    collection = {"type": "FeatureCollection", "features": items}
    (LAYER_DIRECTORY / f"{name}.json").write_text(json.dumps(collection))
    print(f"{name}: {len(items)} features", flush=True)


def main() -> None:
    LAYER_DIRECTORY.mkdir(parents=True, exist_ok=True)
    land, lakes = build_land(), build_lakes()
    write_layer("land", assign_min_zooms(land, zoom_of_1_km2=6))
    write_layer("lake", assign_min_zooms(lakes, zoom_of_1_km2=8.5))
    approximate_water = build_approximate_water(land, lakes)
    write_layer("approximate_water", [(polygon, {"minZoom": 7}) for polygon in approximate_water])
    write_layer("river", build_rivers())
    write_layer("water_name", build_water_names())


if __name__ == "__main__":
    main()
