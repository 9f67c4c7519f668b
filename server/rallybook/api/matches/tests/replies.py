def get_error(response):
    return response.status_code, response.json().get("code")


def get_games(reply):
    return [(set_score["gamesA"], set_score["gamesB"]) for set_score in reply["sets"]]


def get_ratings(client):
    return [rating["rating"] for rating in client.get("/me").json()["ratings"]]
