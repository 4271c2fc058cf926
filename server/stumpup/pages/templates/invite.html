{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_copy_button %}
{% set title = "Join " ~ squad.name %}
{% set description = "You're invited. See the fixtures, say if you're in and pay your match fee." %}

{% block header %}
<div class="introduction">
  <p class="header-detail">You're invited to join</p>
  <h1 class="display">{{ squad.name }}</h1>
  <p class="chip">{{ squad.sport }}</p>
</div>
{% endblock %}

{% block content %}
<section class="card card-body">
  <div>
    <h2 class="heading">Your invite code</h2>
    <p class="caption">Tap the button, or choose Join with code in the app.</p>
  </div>
  <p class="invite-code">
    <span>{{ squad.invite_code | group_characters(4) }}</span>
    {{ render_copy_button("Invite code", squad.invite_code) }}
  </p>
  <a class="button button-primary" href="stumpup://join/{{ squad.invite_code }}">Open in Stump Up</a>
</section>
{% include "pages/about_app.html" %}
{% endblock %}
