import time_machine

from rallybook.accounts.tests.factories import UserFactory
from rallybook.workflows.tests.helpers import play_match


def test_reply_is_up_to_date_before_the_rollover_job_runs(create_client):
    with time_machine.travel("2027-03-02T12:00Z") as traveller:
        user = UserFactory(paying=True)
        play_match(user, "Sam")
        traveller.move_to("2027-03-16T12:00Z")

        streak = create_client(user).get("/streak").json()

    assert streak == {
        "weeks": 1,
        "longestWeeks": 1,
        "currentWeek": "2027-03-15",
        "activeWeeks": ["2027-03-01"],
        "frozenWeeks": ["2027-03-08"],
        "freezeCount": 1,
        "isFreezeEnabled": True,
    }


def test_new_member_has_two_freezes_and_a_free_user_has_none(api_client, create_client):
    member_client = create_client(UserFactory(paying=True))

    assert [client.get("/streak").json()["freezeCount"] for client in (member_client, api_client)] == [2, 0]


def test_freeze_setting_is_stored(api_client):
    api_client.put("/streak/freeze-setting", {"isFreezeEnabled": False}, format="json")

    assert api_client.get("/streak").json()["isFreezeEnabled"] is False
