{% extends "accounts/mail_base.html" %}
{% block heading %}{{ notification.title }}{% endblock %}
{% block content %}
<p style="margin:0 0 20px">{{ notification.body }}</p>
<a href="{{ inbox_url }}" style="display:block;padding:12px 20px;border-radius:14px;background:#0A7A44;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">Reply in Rallybook</a>
{% endblock %}
{% block footer %}You asked us to email you when something needs your reply. To stop, switch off email in the app under Settings, Notifications.{% endblock %}
