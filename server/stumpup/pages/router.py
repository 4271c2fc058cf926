from fastapi import APIRouter
from fastapi.staticfiles import StaticFiles

from stumpup.pages.app_links import router as app_links_router
from stumpup.pages.landing import router as landing_router

router = APIRouter(include_in_schema=False)
router.include_router(landing_router)
router.include_router(app_links_router)
router.mount("/static", StaticFiles(packages=[("stumpup.pages", "static")]))
