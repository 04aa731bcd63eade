"""Creates and migrates the development database, and seeds the demo campaign once."""

from sqlalchemy import exists, select

from dev.server.databases import prepare_database
from dev.server.seed.campaign import TEST_LOGINS, create_demo_campaign
from dev.server.seed.history import seed_history
from dev.server.seed.tasks import seed_tasks
from dev.server.seed.voters import seed_voters
from kinvass.accounts.models import User
from kinvass.config import DatabaseSettings
from kinvass.database import Database


def main() -> None:
    database_url = DatabaseSettings().database_url
    prepare_database(database_url)
    with Database(database_url).session_factory.begin() as session:
        if not session.scalar(
            select(exists().where(User.email == TEST_LOGINS["manager"]["email"]))
        ):
            print("Seeding the demo campaign...")
            demo = create_demo_campaign(session)
            seed_history(demo, seed_voters(demo))
            seed_tasks(demo)

    print("App preview  http://localhost:8081")
    print("API          http://localhost:8000")
    for role, login in TEST_LOGINS.items():
        print(f"{role.capitalize():<12} {login['email']}, password {login['password']}")


if __name__ == "__main__":
    main()
