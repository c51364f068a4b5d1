from dev.seed.demo import Demo


def seed_comments(demo: Demo) -> None:
    pass
