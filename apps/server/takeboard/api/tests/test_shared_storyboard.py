import pytest
from django.utils import timezone

from takeboard.api.tests.helpers import count_queries
from takeboard.projects.models import Project
from takeboard.projects.tests.factories import MembershipFactory
from takeboard.sharing.models import ShareLink
from takeboard.sharing.tests.factories import ShareLinkFactory
from takeboard.shots.tests.factories import ReferenceImageFactory, SceneFactory, ShotFactory


@pytest.fixture
def url(project):
    return f"/api/v1/share-links/{ShareLinkFactory(project=project).token}"


@pytest.fixture
def image_url(url, shot):
    return f"{url}/images/{ReferenceImageFactory(shot=shot).id}/full"


def revoke_link():
    ShareLink.objects.update(revoked_at=timezone.now())


def delete_project():
    Project.objects.update(deleted_at=timezone.now())


def replace_token():
    ShareLink.objects.update(token="x" * 32)


def test_response_holds_only_what_the_page_shows(anonymous_client, project, url):
    scene = SceneFactory(project=project, location_note="Pier 4")
    shot = ShotFactory(project=project, scene=scene, dialogue="走吧", duration_sec="4.5", notes="Private", takes=2)
    first_image, _ = ReferenceImageFactory.create_batch(2, shot=shot)

    assert anonymous_client.get(url).json() == {
        "title": project.title,
        "aspectRatio": "16:9",
        "sharedBy": project.owner.display_name,
        "scenes": [
            {"id": str(scene.id), "number": "1", "name": "The Pier", "locationNote": "Pier 4", "timeOfDay": "day"}
        ],
        "shots": [
            {
                "id": str(shot.id),
                "number": "01",
                "sceneId": str(scene.id),
                "content": "Door opens",
                "shotSize": "MS",
                "movement": "static",
                "focalLengthMm": None,
                "dialogue": "走吧",
                "durationSec": 4.5,
                "status": "ready",
                "imageId": str(first_image.id),
            }
        ],
    }


def test_dropped_shot_is_omitted_and_keeps_its_number(anonymous_client, project, url):
    ShotFactory(project=project, deleted_at=timezone.now())
    ShotFactory(project=project, status="dropped")
    ShotFactory(project=project)

    assert [shot["number"] for shot in anonymous_client.get(url).json()["shots"]] == ["02"]


def test_locked_number_is_returned_as_stored(anonymous_client, project, url):
    ShotFactory(project=project, number="04A")

    assert anonymous_client.get(url).json()["shots"][0]["number"] == "04A"


def test_deleted_scenes_and_scenes_without_shown_shots_are_omitted(anonymous_client, project, url):
    ShotFactory(project=project, scene=SceneFactory(project=project, deleted_at=timezone.now()))
    ShotFactory(project=project, scene=SceneFactory(project=project), status="dropped")

    storyboard = anonymous_client.get(url).json()

    assert storyboard["scenes"] == []
    assert storyboard["shots"][0]["sceneId"] is None


def test_creator_who_left_is_not_named(anonymous_client, project):
    former_member = MembershipFactory(project=project, role="editor", deleted_at=timezone.now())
    link = ShareLinkFactory(project=project, created_by=former_member.user)

    assert anonymous_client.get(f"/api/v1/share-links/{link.token}").json()["sharedBy"] == ""


@pytest.mark.parametrize("invalidate", [revoke_link, delete_project, replace_token])
@pytest.mark.parametrize("url_fixture", ["url", "image_url"])
def test_invalid_link_returns_404_to_a_revalidating_browser(request, anonymous_client, url_fixture, invalidate):
    url = request.getfixturevalue(url_fixture)
    first_response = anonymous_client.get(url)

    invalidate()
    response = anonymous_client.get(url, headers={"If-None-Match": first_response.get("ETag", "")})

    assert (first_response.status_code, response.status_code) == (200, 404)


@pytest.mark.parametrize("url_fixture", ["url", "image_url"])
def test_responses_forbid_indexing_referrers_and_reuse(request, anonymous_client, url_fixture):
    response = anonymous_client.get(request.getfixturevalue(url_fixture))

    assert response["X-Robots-Tag"] == "noindex"
    assert response["Referrer-Policy"] == "no-referrer"
    assert response["Cache-Control"] == "private, no-cache"


def test_cached_image_is_revalidated_without_a_body(anonymous_client, image_url):
    etag = anonymous_client.get(image_url)["ETag"]

    assert anonymous_client.get(image_url, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    "create_hidden_image",
    [
        pytest.param(lambda project: ReferenceImageFactory(), id="other project"),
        pytest.param(
            lambda project: ReferenceImageFactory(shot__project=project, shot__status="dropped"), id="dropped"
        ),
        pytest.param(
            lambda project: ReferenceImageFactory(shot__project=project, deleted_at=timezone.now()), id="removed"
        ),
        pytest.param(
            lambda project: ReferenceImageFactory.create_batch(2, shot=ShotFactory(project=project))[1], id="second"
        ),
    ],
)
def test_image_that_the_page_does_not_show_returns_404(anonymous_client, project, url, create_hidden_image):
    image = create_hidden_image(project)

    assert anonymous_client.get(f"{url}/images/{image.id}/full").status_code == 404


def test_query_count_is_independent_of_the_shot_count(anonymous_client, project, url):
    expected_count = count_queries(lambda: anonymous_client.get(url))
    for _ in range(3):
        ReferenceImageFactory(shot=ShotFactory(project=project, scene=SceneFactory(project=project)))

    assert count_queries(lambda: anonymous_client.get(url)) == expected_count
