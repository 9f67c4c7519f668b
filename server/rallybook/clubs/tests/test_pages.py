import pytest


@pytest.mark.parametrize("path", ["join/AB3D9XK2", "friends/add/AB3D9XK2"])
def test_invite_page_links_to_the_app_and_shows_the_code(client, path):
    page = client.get(f"/{path}").text

    assert f'href="rallybook://{path}"' in page
    assert "AB3D-9XK2" in page


@pytest.mark.parametrize("code", ["AB3D", "<b>AB</b>", 'AB3D9XK"'])
def test_malformed_code_has_no_page(client, code):
    assert client.get(f"/join/{code}").status_code == 404
