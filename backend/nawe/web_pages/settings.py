"""Settings of the console and the tracking page."""

from pathlib import Path

from pydantic_settings import BaseSettings


class WebPagesSettings(BaseSettings):
    web_directory: Path = Path(__file__).parents[3] / "web" / "dist"
    google_maps_api_key: str = ""
    """A browser key for the Maps JavaScript API. Without one, both pages draw the trail alone."""
