from fastapi import APIRouter, Depends

from cropkin.catalog.schemas import Crop, Region
from cropkin.catalog.service import load_crops, load_regions
from cropkin.core.pagination import Page
from cropkin.routers.dependencies import authenticate_request

router = APIRouter(
    prefix="/catalog", tags=["catalog"], dependencies=[Depends(authenticate_request)]
)


@router.get("/crops")
async def list_crops() -> Page[Crop]:
    return Page[Crop](items=list(load_crops().values()), next_cursor=None)


@router.get("/regions")
async def list_regions() -> Page[Region]:
    return Page[Region](items=list(load_regions().values()), next_cursor=None)
