from datetime import date

import pytest

from nawe.service_directory.importer.services import Register, import_services
from nawe.service_directory.importer.tables import read_table

HEADER = "name,category,province,town,address,lat,lng,phone"


@pytest.fixture
async def db(runtime):
    async with runtime.sessions() as session:
        yield session


@pytest.fixture
def write_csv(tmp_path):
    def write_file(text, encoding="utf-8"):
        path = tmp_path / "register.csv"
        path.write_bytes(text.encode(encoding))
        return path

    return write_file


@pytest.fixture
def import_rows(runtime, write_csv):

    async def run_import(*rows, source="Register A", year=2020, is_verified=True, header=HEADER):
        path = write_csv("\n".join([header, *rows]))
        async with runtime.sessions.begin() as session:
            return await import_services(
                session, read_table(path), Register(source, date(year, 1, 1), is_verified)
            )

    return run_import


@pytest.fixture
def search_soweto(client):
    async def search_services(**params):
        response = await client.get("/services", params={"lat": -26.27, "lng": 27.86, **params})
        return response.json()["services"]

    return search_services
