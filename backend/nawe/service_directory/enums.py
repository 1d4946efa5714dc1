"""Closed value sets of the service directory."""

from enum import StrEnum


class ServiceCategory(StrEnum):
    SHELTER = "shelter"
    COUNSELLING = "counselling"
    LEGAL_AID = "legal_aid"
    HEALTH = "health"
    POLICE = "police"


class ServiceKind(StrEnum):
    """Refines the category for the services that the app labels specially."""

    STANDARD = "standard"
    CARE_CENTRE = "care_centre"
    COURT = "court"
    HELPLINE = "helpline"


class LocationPrecision(StrEnum):
    """What a listing's coordinates denote: the premises, the centre of its town, or nothing."""

    EXACT = "exact"
    TOWN = "town"
    NATIONAL = "national"


class Verification(StrEnum):
    NONE = "none"
    REGISTER = "register"
    STAFF = "staff"


class FlagReason(StrEnum):
    WRONG_NUMBER = "wrong_number"
    CLOSED = "closed"


class Province(StrEnum):
    EASTERN_CAPE = "Eastern Cape"
    FREE_STATE = "Free State"
    GAUTENG = "Gauteng"
    KWAZULU_NATAL = "KwaZulu-Natal"
    LIMPOPO = "Limpopo"
    MPUMALANGA = "Mpumalanga"
    NORTH_WEST = "North West"
    NORTHERN_CAPE = "Northern Cape"
    WESTERN_CAPE = "Western Cape"


CATEGORY_BY_KIND = {
    ServiceKind.CARE_CENTRE: ServiceCategory.HEALTH,
    ServiceKind.COURT: ServiceCategory.LEGAL_AID,
}
