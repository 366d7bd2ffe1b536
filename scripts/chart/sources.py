"""Readers for the data in the conda-forge and npm packages."""

import json
import sys
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import shapefile
import shapely
from roaring_landmask import LandmaskProvider, Shapes
from shapely.geometry import shape

from polygons import extract_polygons

SHAPEFILE_DIRECTORY = Path(sys.prefix, "share/cartopy/shapefiles")
GSHHG_LEVELS = {"land": 1, "lakes": 2, "lake_islands": 3}


def read_detail_region() -> shapely.Geometry:
    bounds_by_name = json.loads(Path("detailRegions.json").read_text())
    region = shapely.union_all([shapely.box(*bounds) for bounds in bounds_by_name.values()])
    shapely.prepare(region)
    return region


def read_osm_land() -> np.ndarray:
    world = shapely.from_wkb(Shapes.wkb(LandmaskProvider.Osm))
    return extract_polygons(shapely.make_valid(shapely.get_parts(world)))


def read_gshhg(level_name: str) -> np.ndarray:
    path = SHAPEFILE_DIRECTORY / f"gshhs/f/GSHHS_f_L{GSHHG_LEVELS[level_name]}.shp"
    with shapefile.Reader(path) as reader:
        return extract_polygons(shapely.make_valid([shape(item) for item in reader.iterShapes()]))


def read_natural_earth(name: str) -> Iterator[tuple[shapely.Geometry, dict]]:
    path = SHAPEFILE_DIRECTORY / f"natural_earth/physical/ne_10m_{name}.shp"
    with shapefile.Reader(path, encodingErrors="replace") as reader:
        for item in reader.iterShapeRecords():
            if item.shape.points:
                yield shape(item.shape), item.record.as_dict()


def read_geo_maps(package_name: str) -> np.ndarray:
    collection = json.loads(
        Path("node_modules/@geo-maps", package_name, "map.geo.json").read_text()
    )
    return extract_polygons(shape(collection))
