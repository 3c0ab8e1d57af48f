from datetime import datetime, timedelta

from cropkin.accounts.models import User
from cropkin.activities.models import Activity, ActivityType
from cropkin.community.comments import build_comment_notification
from cropkin.community.group_catalog import load_groups
from cropkin.community.models import (
    Comment,
    Follow,
    Like,
    Membership,
    Post,
    Report,
    Suspension,
)
from cropkin.community.relations import build_follower_notification
from cropkin.community.sharing import copy_activity_to_post
from cropkin.moderation.reports import REPORT_TARGETS
from dev.random_ids import generate_id
from dev.seed.accounts import SUSPENDED_NAME
from dev.seed.context import REGION_CODE, SeedContext
from dev.seed.notifications import add_notification
from dev.seed.photos import add_photo, find_draw_function
from dev.seed.post_templates import (
    POST_TEMPLATES,
    SHARED_HARVEST_NOTES,
    ContentTemplate,
    PostTemplate,
)

GROUP_IDS_BY_KEY = {group.key: group.id for group in load_groups().values()}


async def seed_memberships(context: SeedContext) -> None:
    """The test logins join few of their crop groups, so that they have suggestions."""
    accounts = context.accounts
    for name, user in accounts.users_by_name.items():
        keys = {REGION_CODE, user.skill_level.value}
        if user in accounts.peers:
            keys.update(context.random.sample(user.crop_types, 4))
        elif user in (accounts.amateur, accounts.pro):
            keys.add("tomato")
        keys.update(*(item.group_keys for item in POST_TEMPLATES if item.author_name == name))
        context.session.add_all(
            Membership(user_id=user.id, group_id=GROUP_IDS_BY_KEY[key]) for key in keys
        )


async def seed_follows(context: SeedContext) -> None:
    accounts = context.accounts
    growers = [accounts.amateur, accounts.pro, *accounts.peers]
    for target in growers:
        others = [user for user in growers if user is not target]
        followers = context.random.sample(others, context.random.randint(2, 7))
        context.session.add_all(Follow(user_id=user.id, target_id=target.id) for user in followers)
        content = build_follower_notification(followers[0])
        add_notification(context, content, recipient=target, at=context.now - timedelta(hours=30))


def add_likes(context: SeedContext, post: Post) -> None:
    peers = [user for user in context.accounts.peers if user.id != post.author_id]
    for user in context.random.sample(peers, context.random.randint(2, len(peers))):
        context.session.add(Like(post_id=post.id, user_id=user.id))


async def add_content(
    context: SeedContext, content: Post | Comment, template: ContentTemplate, *, at: datetime
) -> None:
    content.id = generate_id(context.random)
    content.author_id = context.accounts.users_by_name[template.author_name].id
    content.text, content.status = template.text, template.status
    content.created_at = content.status_changed_at = at
    context.session.add(content)
    await context.session.flush()

    for reporter, reason in zip(context.accounts.peers, template.report_reasons, strict=False):
        report = Report(
            id=generate_id(context.random),
            reporter_id=reporter.id,
            reason=reason,
            created_at=at + (context.now - at) * context.random.random(),
            **{REPORT_TARGETS[type(content)].id_column.key: content.id},
        )
        context.session.add(report)


async def add_post(context: SeedContext, template: PostTemplate) -> None:
    users_by_name = context.accounts.users_by_name
    author, age = users_by_name[template.author_name], timedelta(hours=template.age_hours)
    post = Post(
        group_ids=[GROUP_IDS_BY_KEY[key] for key in template.group_keys],
        photo_urls=[
            add_photo(context, draw_function, owner=author)
            for draw_function in template.draw_functions
        ],
    )
    await add_content(context, post, template, at=context.now - age)
    if not template.report_reasons:
        add_likes(context, post)

    for number, comment_template in enumerate(template.comments, start=1):
        comment = Comment(post_id=post.id)
        at = post.created_at + age * number / (len(template.comments) + 1)
        await add_content(context, comment, comment_template, at=at)
        content = build_comment_notification(
            comment, author=users_by_name[comment_template.author_name]
        )
        add_notification(context, content, recipient=author, at=at)


async def seed_posts(context: SeedContext) -> None:
    for template in POST_TEMPLATES:
        await add_post(context, template)
    context.session.add(Suspension(user_id=context.accounts.users_by_name[SUSPENDED_NAME].id))


async def share_activity(context: SeedContext, activity: Activity, *, owner: User) -> None:
    activity.shared = True
    post = Post(id=generate_id(context.random), author_id=owner.id, created_at=activity.at)
    await copy_activity_to_post(context.session, owner=owner, activity=activity, post=post)
    context.session.add(post)
    await context.session.flush()
    add_likes(context, post)


async def seed_shared_activities(context: SeedContext) -> None:
    """Each grower shares a recent harvest or sowing. Among the peers, no image repeats."""
    used_draw_functions = set()
    notes = iter(SHARED_HARVEST_NOTES)
    for index, (owner, activities) in enumerate(context.activities_by_owner.items()):
        if owner.display_name == SUSPENDED_NAME:
            continue
        candidates = [
            (item, draw_function)
            for item in activities
            if (draw_function := find_draw_function(item))
        ]
        # Everyone's newest is today's harvest of one crop, which would fill the top of the feed.
        activity, draw_function = candidates[-2 - index % 3]
        if owner in context.accounts.peers:
            if activity.type is ActivityType.HARVEST:
                activity.note = next(notes, "")
            if draw_function not in used_draw_functions:
                activity.photo_urls = [add_photo(context, draw_function, owner=owner)]
                used_draw_functions.add(draw_function)

        await share_activity(context, activity, owner=owner)
