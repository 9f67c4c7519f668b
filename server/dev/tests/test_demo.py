from dev.demo.seed import seed_demo_data
from rallybook.accounts.services import get_or_create_player
from rallybook.clubs.selectors import get_clubs


def get_demo_account(email):
    user = get_or_create_player(email=email)
    return get_clubs(user).get(name="Riverside Racket Club").role, user.is_member


def test_demo_data_has_the_documented_accounts(db):
    seed_demo_data()

    assert get_demo_account("maya@example.com") == ("owner", True)
    assert get_demo_account("priya@example.com") == ("organiser", False)
    assert get_demo_account("tom@example.com") == ("member", False)
